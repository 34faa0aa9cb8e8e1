import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../form/FormTextField';
import { IconButton } from '../ui';

/** A password field of a form, with a button that reveals the text. */
export function PasswordField<Input extends FieldValues, Output>(
  props: Parameters<typeof FormTextField<Input, Output>>[0],
): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      kind="password"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
