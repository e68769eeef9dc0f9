import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { SPACING } from '../../theme/layout';

interface ConfirmedButtonProps {
  action: 'stop' | 'delete';
  onConfirm: () => void;
}

/** Asks before stopping or deleting a week, because neither can be undone. */
export function ConfirmedButton({ action, onConfirm }: ConfirmedButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t(`monitoring.${action}.action`)}
        variant="dangerOutline"
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      {isAsking && (
        <ConfirmDialog
          title={t(`monitoring.${action}.title`)}
          message={t(`monitoring.${action}.message`)}
          confirmLabel={t(action === 'stop' ? 'monitoring.stop.confirm' : 'common.delete')}
          isDestructive
          onConfirm={() => {
            setIsAsking(false);
            onConfirm();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.md },
});
