import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/ui/Button';
import { Notice } from '@/ui/feedback/Notice';
import { InputScrollView } from '@/ui/keyboard/InputScrollView';
import { KeyboardSafeArea } from '@/ui/keyboard/KeyboardSafeArea';
import { useBottomPadding } from '@/ui/keyboard/useBottomPadding';
import { Row } from '@/ui/Row';
import { DetailScreen } from '@/ui/screens/DetailScreen';
import { navigateBack } from '@/ui/screens/navigate-back';
import { screenStyles } from '@/ui/screens/screen-styles';
import { ScreenSection } from '@/ui/screens/ScreenSection';
import { useConfirm } from '@/ui/sheets/useConfirm';
import { createThemedStyles } from '@/ui/theme/themed-styles';
import { spacing } from '@/ui/theme/tokens';

import { DISCARD_CONFIRMATION } from './discard-confirmation';
import type { FormProps } from './form-props';
import { FormScopeContext } from './FormScope';
import { useFormSubmission } from './useFormSubmission';
import { useSavedEffect } from './useSavedEffect';

export interface FormScreenProps<Values extends FieldValues, Output> extends FormProps<Values, Output> {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays in view while the fields scroll. */
  banner?: ReactNode;
  secondaryAction?: ButtonAction & { isDisabled?: boolean };
  /** Defaults to whether any field differs from its default value. */
  hasUnsavedInput?: boolean;
}

/** A form that fills the window. It asks before the X, Android's back button or a swipe discards input. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactNode {
  const { form, title, subtitle, headerAction, banner, secondaryAction, submitLabel, submitIcon, children } =
    props;
  const { isDirty } = useFormState({ control: form.control });
  const { hasUnsavedInput = isDirty, onSaved = navigateBack } = props;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { status, errorMessage, scope, scrollRefs } = useFormSubmission(props);

  usePreventRemove(hasUnsavedInput && status !== 'saved', async ({ data }) => {
    // A save in progress cannot be discarded: it either closes the form or reports its error there.
    if (status === 'editing' && (await confirm(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });
  useSavedEffect(status, onSaved);

  return (
    <FormScopeContext value={scope}>
      <KeyboardSafeArea>
        <DetailScreen
          title={title}
          subtitle={subtitle}
          backIcon="close"
          actions={headerAction && <View style={styles.headerAction}>{headerAction}</View>}
        >
          {banner && <ScreenSection>{banner}</ScreenSection>}
          <InputScrollView
            scrollRefs={scrollRefs}
            contentStyle={[screenStyles.scrollContent, screenStyles.stack]}
          >
            {children}
          </InputScrollView>
          <View style={[styles.footer, { paddingBottom }]}>
            {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
            <Row gap={10}>
              {secondaryAction && <Button {...secondaryAction} variant="tonal" />}
              <Button
                isFlexible
                label={submitLabel}
                icon={submitIcon}
                isLoading={status !== 'editing'}
                onPress={scope.submitForm}
              />
            </Row>
          </View>
        </DetailScreen>
      </KeyboardSafeArea>
    </FormScopeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headerAction: { maxWidth: '50%', marginRight: 10 },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
