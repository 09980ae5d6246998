import { flagChanged } from './preferences-slice.ts';
import { useAppDispatch, useAppSelector } from './store.ts';

/** Like `useState` for a boolean, but remembered on this phone under `name`. */
export function usePreference(name: string, defaultValue = false) {
  const dispatch = useAppDispatch();
  const currentValue = useAppSelector((state) => state.preferences.flags[name] ?? defaultValue);
  const setValue = (value: boolean) => void dispatch(flagChanged({ name, value }));
  return [currentValue, setValue] as const;
}
