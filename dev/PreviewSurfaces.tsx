import { vars } from 'nativewind';
import {
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useRef,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/useAppContext';
import type { MenuAnchorProps, ToastOptions } from '@/services/types';

const TOAST_DURATION_MS = 5000;
const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });

interface SurfaceState {
  toast: ToastOptions | null;
  menu: (Omit<MenuAnchorProps, 'ref'> & { x: number; y: number }) | null;
  answerPermission: ((isGranted: boolean) => void) | null;
}

const useSurfaces = create<SurfaceState>(() => ({
  toast: null,
  menu: null,
  answerPermission: null,
}));

export function showPreviewToast(toast: ToastOptions): void {
  useSurfaces.setState({ toast });
  setTimeout(
    () =>
      useSurfaces.setState((state) =>
        state.toast === toast ? { toast: null } : state,
      ),
    TOAST_DURATION_MS,
  );
}

export async function askPermission(): Promise<boolean> {
  const isGranted = await new Promise<boolean>((answerPermission) =>
    useSurfaces.setState({ answerPermission }),
  );
  useSurfaces.setState({ answerPermission: null });
  return isGranted;
}

export function PreviewMenuAnchor({
  ref,
  items,
  onSelect,
}: MenuAnchorProps): ReactElement {
  const anchor = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    show: () =>
      anchor.current?.measureInWindow((x, y) =>
        useSurfaces.setState({ menu: { items, onSelect, x, y } }),
      ),
  }));
  return <View ref={anchor} className="absolute bottom-4 right-4" />;
}

function PermissionPrompt({
  answer,
}: {
  answer(isGranted: boolean): void;
}): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-backdrop p-8">
      <View className="w-full max-w-sm gap-3 rounded-sheet border border-border bg-surface p-5">
        <Text variant="label">Allow Drawtube to access USB Serial?</Text>
        <View className="flex-row justify-end">
          {[false, true].map((isGranted) => (
            <Touchable
              key={String(isGranted)}
              label={isGranted ? 'Allow' : 'Deny'}
              onPress={() => answer(isGranted)}
              className="px-5 py-3"
            >
              <Text variant="label" color="accent">
                {isGranted ? 'Allow' : 'Deny'}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

function Menu({
  items,
  onSelect,
  x,
  y,
}: NonNullable<SurfaceState['menu']>): ReactElement {
  const closeMenu = (): void => useSurfaces.setState({ menu: null });
  return (
    <Pressable className="absolute inset-0" onPress={closeMenu}>
      <View
        className="absolute w-44 rounded-card border border-border bg-field"
        style={{ left: x - 176, top: y }}
      >
        {items.map(({ id, title, titleColor }) => (
          <Touchable
            key={id}
            role="menuitem"
            label={title}
            className="px-4 py-3.5"
            onPress={() => {
              closeMenu();
              onSelect(id);
            }}
          >
            <Text style={{ color: titleColor }}>{title}</Text>
          </Touchable>
        ))}
      </View>
    </Pressable>
  );
}

/** Stands in for what Android draws over the app: the snackbar, the popup menu and the permission dialog. */
export function PreviewSurfaces({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { toast, menu, answerPermission } = useSurfaces();
  return (
    <View
      className="absolute inset-0"
      style={[vars(usePalette()), styles.layer]}
    >
      {toast && (
        <View
          role="status"
          className="absolute inset-x-2 rounded px-4 py-3.5"
          style={{
            bottom: toast.marginBottom + 8,
            backgroundColor: toast.backgroundColor,
          }}
        >
          <Text style={{ color: toast.textColor, fontSize: 14 }}>
            {toast.text}
          </Text>
        </View>
      )}
      {menu && <Menu {...menu} />}
      {answerPermission && <PermissionPrompt answer={answerPermission} />}
      {children}
    </View>
  );
}
