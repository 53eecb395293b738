import { useEffect, useState } from 'react';

import type { Dialog, OptionsDialog } from '@/src/state/dialogs';

import { DialogButton } from './DialogButton';

const DOUBLE_TAP_MS = 450;

export function OptionList({ dialog }: { dialog: Dialog & OptionsDialog }) {
  // A warning can open under the second tap of a double tap, which mustn't answer it unseen.
  const [armed, setArmed] = useState(dialog.message === undefined);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {dialog.options.map(({ label, destructive }, index) => (
        <DialogButton
          key={label}
          label={label}
          color={destructive ? 'danger' : 'accent'}
          disabled={destructive && !armed}
          onPress={() => dialog.pick(index)}
        />
      ))}
      <DialogButton label="Cancel" color="detail" onPress={dialog.cancel} />
    </>
  );
}
