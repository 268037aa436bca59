import { StyleSheet, View } from 'react-native';

import { FormScreen } from '../components/forms/FormScreen';
import { FormTextField } from '../components/forms/FormTextField';
import { KeySourceButtons } from '../components/keys/KeySourceButtons';
import { useKeyImportForm } from '../components/keys/useKeyImportForm';
import { fontSizes, spacing } from '../theme';

const KEY_FIELD_HEIGHT = 168;

export function KeyImportScreen() {
  const keyImport = useKeyImportForm();
  const { form, fingerprint, isSubmitting, isDecrypting, submitForm } = keyImport;
  const { control } = form;

  function setKeyText(keyText: string) {
    form.setValue('keyText', keyText, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <FormScreen
      title="Import key"
      submitLabel="Import"
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <View style={styles.source}>
        <FormTextField
          control={control}
          name="keyText"
          label="Private key"
          placeholder="-----BEGIN OPENSSH PRIVATE KEY-----"
          hint={fingerprint ?? 'An Ed25519 key in OpenSSH or PKCS#8 form.'}
          error={keyImport.keyTextError}
          readOnly={isSubmitting}
          multiline
          keyboardType="ascii-capable"
          importantForAutofill="no"
          onChangeText={setKeyText}
          style={styles.keyText}
        />
        <KeySourceButtons
          onText={setKeyText}
          onError={(message) => form.setError('keyText', { message })}
        />
      </View>
      {keyImport.isEncrypted && (
        <FormTextField
          control={control}
          name="passphrase"
          label="Passphrase"
          hint={
            isDecrypting
              ? 'Unlocking the key. This takes a few seconds.'
              : 'This key is encrypted. The passphrase is used once and is not saved.'
          }
          autoFocus
          secureTextEntry
          returnKeyType="go"
          onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder={keyImport.defaultName}
        returnKeyType="done"
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  source: { gap: spacing.md },
  keyText: { height: KEY_FIELD_HEIGHT, fontSize: fontSizes.sm, textAlignVertical: 'top' },
});
