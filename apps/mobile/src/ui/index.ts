export { getAdjustableViewProps } from './adjustable.ts';
export { Badge, useToneColors, type Tone } from './badge.tsx';
export { Banner } from './banner.tsx';
export { Button, IconButton, type ButtonProps } from './button.tsx';
export { Card, Divider, List, ListSegment } from './card.tsx';
export { Chip, ChipGroup } from './chips.tsx';
export { Checkbox, CheckboxRow, RadioRow } from './choice-rows.tsx';
export { useConfirm } from './confirm.tsx';
export { ConnectionBanner } from './connection-banner.tsx';
export { DeleteButton } from './delete-button.tsx';
export { EmptyState } from './empty-state.tsx';
export {
  CheckboxField,
  MultiSelectField,
  SegmentedField,
  SelectField,
  SwitchField,
} from './form/choice-fields.tsx';
export { FieldPair } from './form/field-pair.tsx';
export { Field, FieldError, useFormField, type FieldProps } from './form/field.tsx';
export { FormSheet } from './form/form-sheet.tsx';
export { Form } from './form/form.tsx';
export { NumberField } from './form/number-field.tsx';
export { SubmitButton } from './form/submit-button.tsx';
export { EmailField, PasswordField, TextField } from './form/text-fields.tsx';
export { DateField, TimeField, WeekdaysField } from './form/time-fields.tsx';
export { UnsavedChangesGuard } from './form/unsaved-changes-guard.tsx';
export { capitalize, type Formatters } from './formatters.ts';
export { Icon, IconDisc } from './icon.tsx';
export { Input, PickerButton } from './input.tsx';
export { Column, Row } from './layout.tsx';
export { AddRow, ListRow, type ListRowProps } from './list-row.tsx';
export { useTransitionStyle } from './motion.ts';
export { openLink } from './open-link.ts';
export { OptionSheet } from './option-sheet.tsx';
export { toggleValue, type Option } from './option.ts';
export { ProgressBar } from './progress-bar.tsx';
export { CacheNotice, QueryFallback, QueryView, Spinner } from './query-view.tsx';
export { ListScreen, Screen } from './screen.tsx';
export { Section, SectionHeader } from './section.tsx';
export { SegmentedControl } from './segmented-control.tsx';
export { MultiSelect, Select } from './select.tsx';
export { Sheet } from './sheet.tsx';
export { Logo } from './slats.tsx';
export { Slider } from './slider.tsx';
export { StarButton } from './star-button.tsx';
export { Stepper } from './stepper.tsx';
export { Switch, SwitchRow } from './switch.tsx';
export { Figure, Text } from './text.tsx';
export {
  addOpacity,
  createStyles,
  fills,
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
  TARGET_SIZE,
  typography,
  useTheme,
  type ColorName,
  type FillName,
} from './theme.ts';
export { showErrorToast, showToast } from './toast.tsx';
export { Touchable } from './touchable.tsx';
export { useFormat } from './use-format.ts';
export { useIsNarrow } from './use-is-narrow.ts';
