/** Strings among `children` become text nodes, so names and mail are never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createCaption(text) {
  return createElement('p', { className: 'caption' }, text);
}

// A control is an element and `setValue`, so that a refresh keeps the focus and any typed text.

export function createCheckbox(label, onChange) {
  const input = createElement('input', {
    type: 'checkbox',
    onchange: () => onChange(input.checked),
  });
  return {
    element: createElement('label', {}, input, label),
    setValue: (isChecked) => (input.checked = isChecked),
  };
}

export function createNumberField(label, onChange, attributes) {
  const input = createElement('input', { type: 'number', required: true, min: 0, ...attributes });
  input.onchange = () => {
    if (input.reportValidity()) onChange(input.value === '' ? null : input.valueAsNumber);
  };
  return {
    element: createElement('label', {}, label, input),
    setValue(value) {
      if (document.activeElement !== input) input.value = value ?? '';
    },
  };
}

export function createSelect(label, onChange, values) {
  const select = createElement(
    'select',
    { onchange: () => onChange(select.value || null) },
    new Option('none', ''),
    ...values.map((value) => new Option(value)),
  );
  return {
    element: createElement('label', {}, label, select),
    setValue(value) {
      if (document.activeElement !== select) select.value = value ?? '';
    },
  };
}
