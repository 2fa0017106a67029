import { Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

export type DialogContent = {
  title: string;
  body: string;
  confirmLabel: string;
  /** A second way to go on. */
  otherLabel?: string;
  cancelLabel: string;
};

export type DialogAnswer = 'confirm' | 'other' | 'cancel';

type DialogProps = DialogContent & { onAnswer: (answer: DialogAnswer) => void };

/** One dialog for every platform, since `Alert` does nothing in a browser. */
export function Dialog({
  title,
  body,
  confirmLabel,
  otherLabel,
  cancelLabel,
  onAnswer,
}: DialogProps) {
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer('cancel')}
    >
      <View className="flex-1 items-center justify-center bg-scrim px-5 py-6">
        <View className="max-h-full w-full max-w-dialog overflow-hidden rounded-hero bg-card">
          <ScrollView contentContainerClassName="gap-2 px-6 pb-3 pt-6" tabIndex={0}>
            <Text variant="dialog" role="heading">
              {title}
            </Text>
            <Text tone="ink-soft">{body}</Text>
          </ScrollView>
          <View className="gap-2 px-6 pb-6 pt-2">
            <Button
              label={confirmLabel}
              testID="dialog-confirm"
              onPress={() => onAnswer('confirm')}
            />
            {otherLabel !== undefined && (
              <Button
                label={otherLabel}
                look="dark"
                testID="dialog-other"
                onPress={() => onAnswer('other')}
              />
            )}
            <Button
              label={cancelLabel}
              look="soft"
              testID="dialog-cancel"
              onPress={() => onAnswer('cancel')}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
