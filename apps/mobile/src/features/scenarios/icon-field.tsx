import { SCENARIO_ICONS, type ScenarioIcon } from '@home-energy/core/api/scenarios';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createStyles,
  Field,
  Icon,
  radius,
  Row,
  Touchable,
  useFormField,
  type FieldProps,
} from '../../ui/index.ts';
import { SCENARIO_GLYPHS } from './scenario-glyphs.ts';

const COLUMN_COUNT = 6;

export function IconField(props: FieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, setValue } = useFormField<ScenarioIcon>(props.name);
  return (
    <Field {...props}>
      <Row wrap role="radiogroup" aria-label={props.label} gap="none">
        {SCENARIO_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`scenarios.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => setValue(icon)}
            style={styles.target}
          >
            <View style={[styles.disc, icon === value && styles.selectedDisc]}>
              <Icon
                icon={SCENARIO_GLYPHS[icon]}
                color={icon === value ? 'background' : 'secondary'}
              />
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
  selectedDisc: { backgroundColor: colors.text },
}));
