import { problemOfMessage } from "@mashta/domain";
import { useState } from "react";
import { Controller, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../controls/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

type BoundProps<Form extends FieldValues, Parsed> = Partial<TextFieldProps> & {
  control: Control<Form, unknown, Parsed>;
  name: FieldPathByValue<Form, string>;
};

/** A text field that holds one value of a form, and shows that value's error. */
export function FormField<Form extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: BoundProps<Form, Parsed> & { label: string }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          problem={error && problemOfMessage(error.message)}
          {...rest}
        />
      )}
    />
  );
}

export function NameField<Form extends FieldValues, Parsed>(props: BoundProps<Form, Parsed>) {
  const { t } = useTranslation();
  return <FormField label={t("auth.name")} icon="person-outline" autoComplete="name" {...props} />;
}

export function EmailField<Form extends FieldValues, Parsed>(props: BoundProps<Form, Parsed>) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("auth.email")}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Form extends FieldValues, Parsed>(props: BoundProps<Form, Parsed>) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      label={t("auth.password")}
      icon="lock-closed-outline"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          color="secondary"
          label={t(isShown ? "auth.hidePassword" : "auth.showPassword")}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
