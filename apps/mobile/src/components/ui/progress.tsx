import { View } from "react-native";
import { Bar } from "react-native-progress";

import { usePalette, type ColorRole } from "../../theme";

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  colorRole?: ColorRole;
}

export function ProgressBar({ label, fraction, colorRole = "brand" }: ProgressBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={palette[colorRole].gradient[0]}
        unfilledColor={palette.brand.container}
      />
    </View>
  );
}

interface StepProgressProps {
  stepCount: number;
  /** Zero-based. Earlier steps are drawn as complete. */
  currentIndex: number;
}

/** A row of dashes. Decorative: state the position in text as well. */
export function StepProgress({ stepCount, currentIndex }: StepProgressProps) {
  const palette = usePalette();
  const getStepColor = (index: number) => {
    if (index === currentIndex) {
      return palette.premium.gradient[1];
    }
    return index < currentIndex ? palette.brand.gradient[0] : palette.border;
  };
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className="h-1.5 flex-1 rounded-full"
          style={{ backgroundColor: getStepColor(index) }}
        />
      ))}
    </View>
  );
}
