import { act, fireEvent, screen } from '@testing-library/react-native';

type Element = Parameters<typeof fireEvent>[0];

/** Flushes the promises that the event started, without waiting for a handler that awaits input. */
export async function sendEvent(element: Element, eventName: string, data?: unknown) {
  await act(async () => {
    fireEvent(element, eventName, data);
  });
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await sendEvent(await screen.findByRole(role, { name }), 'press');
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: 'Hosts' | 'Keys' | 'Settings'): Promise<void> {
  await sendEvent(await screen.findByLabelText(name), 'press');
}

/** Replaces the text of each field in one edit, as a paste does. `texts` is indexed by label. */
export async function fillFields(texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) {
    // A label can also name a control that is no field, as Password does.
    const field = (await screen.findAllByLabelText(label)).find(({ props }) => props.onChangeText);
    if (!field) throw new Error(`No text field has the label "${label}"`);
    await sendEvent(field, 'changeText', text);
  }
}
