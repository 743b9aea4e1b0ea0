import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { ButtonVariant } from '../Button';

interface DialogText {
  title: string;
  message: string;
}

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
}

export interface DialogRequest extends DialogText {
  actions: DialogAction[];
  cancelLabel: string;
  resolve: (actionIndex: number | null) => void;
}

interface DialogState {
  /** The first request is on screen and the others wait. */
  requests: DialogRequest[];
  /** The mounted `DialogLayer`s. The last one renders the dialog. */
  layerIds: string[];
}

export const useDialogStore = create<DialogState>(() => ({ requests: [], layerIds: [] }));

/** Closes `request`. A null `actionIndex` means that it was cancelled. */
export function closeDialog(request: DialogRequest, actionIndex: number | null): void {
  useDialogStore.setState(({ requests }) => ({
    requests: requests.filter((other) => other !== request),
  }));
  request.resolve(actionIndex);
}

/** Resolves to the value of the selected action, or null if the dialog was cancelled. */
export async function requestChoice<Value>(
  options: DialogText & { actions: (DialogAction & { value: Value })[]; cancelLabel?: string },
): Promise<Value | null> {
  Keyboard.dismiss();
  const actionIndex = await new Promise<number | null>((resolve) => {
    const request = { ...options, cancelLabel: options.cancelLabel ?? 'Cancel', resolve };
    useDialogStore.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
  return actionIndex === null ? null : (options.actions[actionIndex]?.value ?? null);
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive = false,
  ...options
}: DialogText & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choice = await requestChoice({
    ...options,
    actions: [{ label: confirmLabel, variant, value: true }],
  });
  return choice === true;
}

export async function showAlert(text: DialogText): Promise<void> {
  await requestChoice({ ...text, actions: [], cancelLabel: 'OK' });
}
