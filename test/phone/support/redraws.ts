import { screen } from '@testing-library/react-native';
import { TABS } from '../../../apps/mobile/src/app/routes.ts';
import { listNativeElements } from './native-events.ts';

function listTabElements() {
  return TABS.flatMap(({ component }) => listNativeElements(screen.UNSAFE_getByType(component)));
}

/**
 * Returns a function that lists the tabs' native elements that React has rendered since, other
 * than `containers` and their descendants. A render gives an element a new props object.
 */
export function trackRedraws() {
  const propsByElement = new Map(listTabElements().map((element) => [element, element.props]));

  return function listRedrawsOutside(...containers): string[] {
    const allowedElements = new Set(containers.flatMap((element) => element.findAll(() => true)));
    return listTabElements()
      .filter((element) => propsByElement.get(element) !== element.props)
      .filter((element) => !allowedElements.has(element))
      .map(({ type, props }) => (type === 'Text' ? `Text: ${props.children}` : type));
  };
}
