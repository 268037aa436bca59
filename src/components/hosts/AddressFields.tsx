import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { isPastedEdit } from '../../services/hosts/isPastedEdit';
import { spacing } from '../../theme';
import { FieldError } from '../common/FieldError';
import { Text } from '../common/Text';
import { FormTextField } from '../forms/FormTextField';
import { splitHostnameField, type HostForm } from './useHostForm';

/** Fits five digits at the largest font scale that keeps the fields in one row. */
const PORT_FIELD_WIDTH = 92;

/** Hostname and port share a row, so their errors appear under it at full width. */
export function AddressFields({ form }: { form: HostForm }) {
  const { control } = form;
  const { errors, isSubmitted, defaultValues } = useFormState({ control });
  const isStacked = useIsFontLarge();
  const errorMessages = [errors.hostname, errors.port].flatMap((error) => error?.message ?? []);

  // Typed text is split only when the field loses focus, because `dev@box:2` is still incomplete.
  function changeHostname(text: string) {
    const isPasted = isPastedEdit(form.getValues('hostname'), text);
    form.setValue('hostname', text, {
      shouldDirty: true,
      shouldValidate: isSubmitted || errors.hostname !== undefined,
    });
    if (isPasted) splitHostnameField(form);
  }

  return (
    <View style={styles.container}>
      <View style={isStacked ? styles.container : styles.row}>
        <FormTextField
          control={control}
          name="hostname"
          label="Hostname"
          placeholder="e.g. studio.local"
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          error={undefined}
          isInvalid={errors.hostname !== undefined}
          onChangeText={changeHostname}
          onBlur={() => splitHostnameField(form)}
          // Port is skipped: it rarely changes, and the iOS number pad has no Next key.
          onSubmitEditing={() => form.setFocus('username')}
          containerStyle={!isStacked && styles.hostname}
        />
        <FormTextField
          control={control}
          name="port"
          label="Port"
          placeholder="22"
          keyboardType="number-pad"
          selectTextOnFocus
          submitBehavior="submit"
          error={undefined}
          isInvalid={errors.port !== undefined}
          onBlur={() => void form.trigger('port')}
          onSubmitEditing={() => form.setFocus('username')}
          containerStyle={!isStacked && styles.port}
        />
      </View>
      {errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {errorMessages.length === 0 && !defaultValues?.hostname && (
        <Text variant="caption">You can paste a whole ssh command here.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  hostname: { flex: 1 },
  port: { width: PORT_FIELD_WIDTH },
});
