import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { colors, fonts, sizes } from "@/theme";

import { Field, getFieldBoxStyle, type FieldProps } from "./field";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  /** Hides the text, with a button that shows it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  icon,
  trailing,
  isPassword,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: TextInputProps = { secureTextEntry: !isRevealed, autoCapitalize: "none", autoCorrect: false };
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <View style={getFieldBoxStyle({ hasError: Boolean(errorMessage), isFocused })}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.tertiary}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          {...(isPassword && passwordProps)}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        />
        <View style={styles.trailing}>
          {isPassword ? (
            <IconButton
              isPlain
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              accessibilityLabel={isRevealed ? "Hide password" : "Show password"}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ) : (
            trailing
          )}
        </View>
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      maxLength={120}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== "" && (
          <IconButton isPlain icon="close-circle" accessibilityLabel="Clear search" onPress={() => onChange("")} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multilineInput: { minHeight: 80, paddingVertical: 14, verticalAlign: "top" },
  trailing: { marginRight: -10 },
});
