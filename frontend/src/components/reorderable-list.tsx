import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { spacing } from "@/theme";

import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Sheet } from "./sheet";

interface ReorderableRowProps {
  label: string;
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  renderContent(handle: ReactElement): ReactNode;
}

function ReorderableRow({ label, index, rowCount, onMove, renderContent }: ReorderableRowProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const rowHeight = useSharedValue(1);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: offsetY.get() === 0 ? 0 : 1,
    transform: [{ translateY: offsetY.get() }],
  }));

  function moveRow(rowOffset: number): void {
    const toIndex = Math.min(Math.max(index + rowOffset, 0), rowCount - 1);
    setIsMenuOpen(false);
    if (toIndex !== index) onMove(index, toIndex);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(spacing.xs)
    .onChange(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY }) => moveRow(Math.round(translationY / rowHeight.get())))
    .onFinalize(() => offsetY.set(0));

  const handle = (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.handle}>
        <IconButton
          isPlain
          icon="reorder-three"
          accessibilityLabel={`Move ${label}`}
          isDisabled={rowCount < 2}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)} style={dragStyle}>
      {renderContent(handle)}
      {isMenuOpen && (
        <Sheet title={`Move ${label}`} onClose={() => setIsMenuOpen(false)}>
          <Button
            label="Move up"
            icon="arrow-up"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => moveRow(-1)}
          />
          <Button
            label="Move down"
            icon="arrow-down"
            variant="secondary"
            isDisabled={index === rowCount - 1}
            onPress={() => moveRow(1)}
          />
        </Sheet>
      )}
    </Animated.View>
  );
}

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  getLabel(item: Item): string;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** Put `handle` in the row. Dragging it moves the row, and pressing it offers the same without dragging. */
  renderItem(item: Item, index: number, handle: ReactElement): ReactNode;
}

export function ReorderableList<Item>({
  items,
  getKey,
  getLabel,
  onMove,
  renderItem,
}: ReorderableListProps<Item>): ReactNode {
  return items.map((item, index) => (
    <ReorderableRow
      key={getKey(item)}
      label={getLabel(item)}
      index={index}
      rowCount={items.length}
      onMove={onMove}
      renderContent={(handle) => renderItem(item, index, handle)}
    />
  ));
}

const styles = StyleSheet.create({ handle: { marginRight: -spacing.sm } });
