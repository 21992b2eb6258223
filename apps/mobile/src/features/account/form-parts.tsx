import CircleAlert from "lucide-react-native/icons/circle-alert";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";

import { describeApiError } from "../../api";
import { Banner, IconButton, type TextFieldProps } from "../../components/ui";

/** Returns the props of a password field with autofill and a button that reveals the text. */
export function usePasswordFieldProps(isNewPassword: boolean): Omit<TextFieldProps, "label"> {
  const [isVisible, setIsVisible] = useState(false);
  return {
    secureTextEntry: !isVisible,
    autoCapitalize: "none",
    autoCorrect: false,
    autoComplete: isNewPassword ? "new-password" : "current-password",
    returnKeyType: "go",
    hint: isNewPassword ? "At least 8 characters." : "Forgot it? Sign in with an email link.",
    trailing: (
      <IconButton
        icon={isVisible ? EyeOff : Eye}
        label={isVisible ? "Hide password" : "Show password"}
        variant="plain"
        color="subtle"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  };
}

export function RequestErrorBanner({ error }: { error: Error | null }) {
  return (
    error && <Banner icon={CircleAlert} colorRole="negative" message={describeApiError(error)} />
  );
}
