import type { Unsubscribe } from '@/focuser/SerialPort';
import type { FileService, VolumeKeyEvent } from '@/services/types';

const KEY_DIRECTIONS: Record<string, 1 | -1> = { ArrowUp: 1, ArrowDown: -1 };

/** The browser's file chooser and a download stand in for Android's pickers. */
export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                size: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      });
      input.click();
    }),

  async saveFile(name, mimeType, text) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};

/** The up and down arrow keys stand in for the volume keys. */
export function captureArrowKeys(
  listener: (event: VolumeKeyEvent) => void,
): Unsubscribe {
  const controller = new AbortController();
  function forwardKey(
    event: KeyboardEvent,
    action: VolumeKeyEvent['action'],
  ): void {
    const direction = KEY_DIRECTIONS[event.key];
    if (direction) listener({ direction, action });
  }
  window.addEventListener(
    'keydown',
    (event) => forwardKey(event, event.repeat ? 'repeat' : 'press'),
    controller,
  );
  window.addEventListener(
    'keyup',
    (event) => forwardKey(event, 'release'),
    controller,
  );
  return () => controller.abort();
}
