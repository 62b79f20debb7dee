import { useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, View, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { Icon } from '@/ui/Icon';
import type { Option } from '@/ui/option';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { radius, sizes, spacing } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { BoundField } from './BoundField';
import type { FieldProps } from './form-props';
import { PickerButton } from './PickerButton';

interface DropdownFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string>[];
  placeholder?: string;
}

/** The library puts a focusable view around each option, so the role belongs on the list's cell outside it. */
function MenuCell({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>): ReactNode {
  return (
    <View role="menuitem" onLayout={onLayout}>
      {children}
    </View>
  );
}

export function DropdownField<Values extends FieldValues, Output>({
  options,
  placeholder = 'Choose',
  ...fieldProps
}: DropdownFieldProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const dropdownRef = useRef<IDropdownRef>(null);

  function openList(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  function renderOption(option: Option<string>, isSelected?: boolean): ReactElement {
    return (
      <View style={styles.option}>
        <Text>{option.label}</Text>
        {isSelected && <Icon name="check" size={20} color="primary" />}
      </View>
    );
  }

  const listTitle = (
    <Text aria-hidden variant="header" style={styles.listTitle}>
      {fieldProps.label}
    </Text>
  );

  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }, isInvalid) => (
        <View>
          {/* The library's own button has no role and does not speak its value, so PickerButton replaces it. */}
          <Dropdown
            ref={dropdownRef}
            mode="modal"
            autoScroll={false}
            dropdownPosition="bottom"
            // The library writes an index into each item.
            data={options.map((option) => ({ ...option }))}
            labelField="label"
            valueField="value"
            value={value}
            onChange={(option: Option<string>) => onChange(option.value)}
            renderItem={renderOption}
            renderRightIcon={() => null}
            selectedTextProps={{ style: styles.hiddenLabel }}
            flatListProps={{
              role: 'menu',
              'aria-label': fieldProps.label,
              ListHeaderComponent: listTitle,
              CellRendererComponent: MenuCell,
              style: { flexGrow: 0 },
            }}
            activeColor={colors.primarySubtle}
            backgroundColor={colors.scrim}
            containerStyle={styles.list}
          />
          <PickerButton
            label={fieldProps.label}
            text={options.find((option) => option.value === value)?.label ?? null}
            placeholder={placeholder}
            isInvalid={isInvalid}
            onPress={openList}
            // VoiceOver reads the library's list as one element, so each option is also an action.
            accessibilityActions={options.map((option) => ({ name: option.value, label: option.label }))}
            onAccessibilityAction={({ nativeEvent }) => onChange(nativeEvent.actionName)}
          />
        </View>
      )}
    </BoundField>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hiddenLabel: { display: 'none' },
  list: {
    minWidth: 284,
    maxHeight: '70%',
    borderRadius: radius.card,
    borderWidth: 0,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  listTitle: { padding: spacing.screen, paddingBottom: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
}));
