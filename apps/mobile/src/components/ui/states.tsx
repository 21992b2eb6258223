import type { UseQueryResult } from "@tanstack/react-query";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { usePalette, type ColorRole } from "../../theme";
import { Button } from "./button";
import { IconBadge, type IconComponent } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  colorRole?: ColorRole;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, colorRole, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <IconBadge icon={icon} colorRole={colorRole} size={72} />
      <Text role="heading" variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="subtle" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="w-full max-w-72 gap-2 pt-3">{children}</View>}
    </View>
  );
}

export function LoadingState({ label = "Loading" }: { label?: string }) {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 py-12">
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        size="large"
        color={palette.brand.text}
      />
      <Text aria-hidden variant="caption" color="subtle">
        {label}…
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = "Nothing was lost. Please try again.",
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState icon={TriangleAlert} colorRole="negative" title={title} message={message}>
      <Button label="Try again" icon={RotateCw} variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "isError"> & { refetch: () => Promise<unknown> };
  /** Completes "Loading …" and "Couldn't load …", such as "your decks". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data of `query`, or else its loading or error state. */
export function QueryState<Data>({ query, subject, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState title={`Couldn't load ${subject}`} onRetry={() => void query.refetch()} />;
  }
  return <LoadingState label={`Loading ${subject}`} />;
}
