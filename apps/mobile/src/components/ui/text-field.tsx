import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { FONT_FAMILIES, usePalette } from "../../theme";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { SheetTextInput } from "./sheet-text-input";
import { MAX_FONT_SCALE, Text } from "./text";
import { useAnnouncement } from "./use-announcement";

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

function InputBox({ leading, trailing, isInvalid, style, ...inputProps }: InputBoxProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  const validBorderClass = isFocused ? "border-brand" : "border-border";
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded-field border bg-panel pl-3.5 ${trailing ? "" : "pr-3.5"} ${isInvalid ? "border-negative" : validBorderClass}`}
    >
      {leading}
      <Input
        placeholderTextColor={palette.subtle}
        selectionColor={palette.brand.gradient[0]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? 96 : 46,
            paddingVertical: 10,
            textAlignVertical: inputProps.multiline ? "top" : "center",
            fontFamily: FONT_FAMILIES.semiBold,
            fontSize: 15,
            color: palette.foreground,
            outlineStyle: "solid",
            outlineWidth: 0,
          },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, "isInvalid"> {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps) {
  useAnnouncement(errorMessage);
  const note = errorMessage ?? hint;
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="captionStrong" color="subtle">
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={errorMessage !== undefined} {...inputProps} />
      {note !== undefined && (
        <Text
          role={errorMessage ? "alert" : undefined}
          variant="caption"
          color={errorMessage ? "negative" : "subtle"}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      leading={<Icon icon={Search} color="subtle" />}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            color="subtle"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
