import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { List } from './card.tsx';
import { CheckboxRow, RadioRow } from './choice-rows.tsx';
import { Input } from './input.tsx';
import { filterOptions, sortSelectedFirst, type Option, type OptionValue } from './option.ts';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Shows checkboxes and a Done button. */
  multiple?: boolean;
  onPressOption(value: Value): void;
  onClose(): void;
}

/** A sheet of options, with a search box when they are many. */
export function OptionSheet<Value extends OptionValue>(props: OptionSheetProps<Value>) {
  const { title, options, selectedValues, multiple = false, onPressOption, onClose } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  // Fixed when the sheet opens, so that rows do not move under the finger.
  const [initialValues] = useState(selectedValues);

  function renderOption({ value, label, description, icon }: Option<Value>) {
    const rowProps = { label, subtitle: description, icon };
    const isSelected = selectedValues.includes(value);
    const onPress = () => onPressOption(value);
    return multiple ? (
      <CheckboxRow key={String(value)} {...rowProps} value={isSelected} onChange={onPress} />
    ) : (
      <RadioRow key={String(value)} {...rowProps} selected={isSelected} onPress={onPress} />
    );
  }

  const doneButton = multiple && <Button label={t('common.done')} onPress={onClose} />;
  const emptyText = (
    <Text color="secondary" align="center" style={styles.padded}>
      {t(searchText ? 'common.noMatch' : 'common.noOptions')}
    </Text>
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} footer={doneButton} onClose={onClose}>
        {options.length > 0 ? <List>{options.map(renderOption)}</List> : emptyText}
      </Sheet>
    );
  }

  return (
    <Sheet title={title} footer={doneButton} onClose={onClose} fullHeight>
      <View style={styles.search}>
        <Input
          label={t('common.search')}
          placeholder={t('common.search')}
          inputMode="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={sortSelectedFirst(filterOptions(options, searchText), initialValues)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={emptyText}
        initialNumToRender={30}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  padded: { padding: spacing.lg },
});
