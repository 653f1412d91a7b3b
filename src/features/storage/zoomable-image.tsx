import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/ui/icon-button';
import { Spinner } from '@/ui/spinner';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;

type ZoomableImageProps = {
  /** Null shows the frame with a spinner. */
  url: string | null;
  label: string;
  onError?: () => void;
};

/** A square frame whose image zooms with a pinch, a double tap or a button, and then pans with a drag. */
export function ZoomableImage({ url, label, onError }: ZoomableImageProps): ReactNode {
  const styles = useStyles();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const [frameSize, setFrameSize] = useState(0);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (value: number): number => {
    'worklet';
    const maxOffset = (frameSize * (scale.get() - 1)) / 2;
    return clamp(value, -maxOffset, maxOffset);
  };

  function toggleZoom(): void {
    if (!isZoomed) {
      offset.set({ x: 0, y: 0 });
    }
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE));
    setIsZoomed(!isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  // While the whole image is visible, a drag scrolls the screen.
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = offset.get();
      offset.set({ x: clampOffset(x + changeX), y: clampOffset(y + changeY) });
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, runOnJS: true, onActivate: toggleZoom });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x) },
      { translateY: clampOffset(offset.get().y) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout.width)}>
      {!isLoaded && <Spinner />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.content, transformStyle]}>
            {/* No image is cached on disk: a public bucket can become private. */}
            {url !== null && (
              <Image
                accessible
                accessibilityLabel={`Preview of ${label}`}
                source={{ uri: url }}
                cachePolicy="none"
                contentFit="contain"
                onLoad={() => setIsLoaded(true)}
                onError={onError}
                style={styles.image}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {isLoaded && (
        <View style={styles.zoomButton}>
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={toggleZoom}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The image is decoded at its layout size. A larger layout keeps it sharp when zoomed and still bounds its memory.
  image: { width: `${TOGGLED_SCALE * 100}%`, aspectRatio: 1, transform: [{ scale: 1 / TOGGLED_SCALE }] },
  zoomButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
}));
