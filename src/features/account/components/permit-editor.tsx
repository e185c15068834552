import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { describeError } from '@/api/errors';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { TextField } from '@/components/text-field';
import { useShowToast } from '@/components/toast';
import { useSavePermits } from '@/features/account/hooks/use-save-permits';
import { parseZones, validateZones } from '@/features/account/lib/permit-zones';
import { useRootNavigation } from '@/navigation/routes';

export function PermitEditor({ zones }: { zones: string[] }): ReactElement {
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { mutate: saveZones, isPending } = useSavePermits();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const typedZones = parseZones(text);

  usePreventRemove(typedZones.length > 0, ({ data }) => setBlockedAction(data.action));

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  function addZones(): void {
    const newZones = [...new Set([...zones, ...typedZones])];
    const validationMessage =
      typedZones.length === 0 ? 'Enter the zone on your permit.' : validateZones(newZones);
    setErrorMessage(validationMessage);
    if (validationMessage === null && !isPending) {
      saveZones(newZones, {
        onSuccess: () => setText(''),
        onError: (error) => setErrorMessage(describeError(error)),
      });
    }
  }

  function removeZone(removedZone: string): void {
    saveZones(
      zones.filter((zone) => zone !== removedZone),
      {
        onError: (error) =>
          showToast({ message: `Permit not removed. ${describeError(error)}`, tone: 'danger' }),
      },
    );
  }

  return (
    <>
      <AppText color="neutral">
        Add your parking permits, and new scans will skip the rules that they exempt you from.
      </AppText>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        errorMessage={errorMessage}
        label="Permit zone"
        onChangeText={changeText}
        onSubmitEditing={addZones}
        placeholder="For example, S or 143"
        returnKeyType="done"
        value={text}
      />
      <Button icon="add" isBusy={isPending} label="Add permit" onPress={addZones} />
      <Section title="Saved permits">
        <ListGroup>
          {zones.length === 0 && (
            <ListRow
              icon="id-card-outline"
              subtitle="Verdicts treat you as a visitor"
              title="No permits yet"
              tone="neutral"
            />
          )}
          {zones.map((zone) => (
            <ListRow
              icon="id-card"
              key={zone}
              title={`Zone ${zone}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  isDisabled={isPending}
                  label={`Remove zone ${zone}`}
                  onPress={() => removeZone(zone)}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
      {blockedAction && (
        <ConfirmSheet
          confirmAction={{ label: 'Keep editing', onPress: () => setBlockedAction(null) }}
          message="You typed a zone but haven’t added it."
          onDismiss={() => setBlockedAction(null)}
          secondaryAction={{ label: 'Discard', onPress: () => navigation.dispatch(blockedAction) }}
          title="Discard this permit?"
        />
      )}
    </>
  );
}
