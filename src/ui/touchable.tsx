import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { MOTION } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: MOTION.pressDurationMs, dampingRatio: 1 };
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.4;

type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader announces. */
  label: string;
  /** Defaults to `disabled`. A pending control ignores taps without being dimmed. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every button: it scales and fades while it is pressed. */
export function Touchable({
  label,
  disabled,
  isDimmed = Boolean(disabled),
  style,
  ...props
}: TouchableProps): ReactNode {
  const pressedScale = useReducedMotion() ? 1 : MOTION.pressScale;
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
