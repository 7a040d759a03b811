/** One provider for all sheets and dialogs. They are views, so they can stack on both platforms. */
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useRequiredContext } from '@/hooks/useRuntime';

import { BottomSheet } from './BottomSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

export interface SheetOptions {
  title: string;
  isTall?: boolean;
  /** Rendered outside the calling screen, so the content keeps its own state. */
  render(close: () => void): ReactNode;
}

export interface Modals {
  openSheet(options: SheetOptions): void;
  confirm(options: ConfirmOptions): Promise<boolean>;
}

interface Layer {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

const ModalsContext = createContext<Modals | null>(null);

export function useModals(): Modals {
  return useRequiredContext(ModalsContext, 'ModalsContext');
}

function createModals(setLayers: (update: (layers: Layer[]) => Layer[]) => void): Modals {
  let layerCount = 0;

  function addLayer(createLayer: (close: () => void) => Omit<Layer, 'key'>): void {
    const key = ++layerCount;
    const layer = createLayer(() => setLayers((all) => all.filter((other) => other.key !== key)));
    Keyboard.dismiss();
    setLayers((all) => [...all, { ...layer, key }]);
  }

  return {
    openSheet: ({ render, ...sheetProps }) =>
      addLayer((close) => ({
        dismiss: close,
        content: (
          <BottomSheet {...sheetProps} onClose={close}>
            {render(close)}
          </BottomSheet>
        ),
      })),
    confirm: (options) =>
      new Promise((resolve) =>
        addLayer((close) => {
          function handleAnswer(isConfirmed: boolean): void {
            close();
            resolve(isConfirmed);
          }
          return {
            dismiss: () => handleAnswer(false),
            content: <ConfirmDialog {...options} onAnswer={handleAnswer} />,
          };
        }),
      ),
  };
}

export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const modals = useMemo(() => createModals(setLayers), []);
  const topLayer = layers.at(-1);
  useAndroidBackButton(topLayer?.dismiss);

  return (
    <ModalsContext value={modals}>
      <View style={styles.host}>
        <View aria-hidden={topLayer !== undefined} style={styles.host}>
          {children}
        </View>
        {layers.map((layer) => (
          <View key={layer.key} aria-hidden={layer !== topLayer} style={StyleSheet.absoluteFill}>
            <Pressable aria-hidden onPress={layer.dismiss} style={styles.scrim} />
            {layer.content}
          </View>
        ))}
      </View>
    </ModalsContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
});
