import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Header } from "@/components/ui/header";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";

interface FormHeaderProps {
  title: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  navigationButton?: "back" | "close";
  onSave: () => void;
}

/** The header of a form: a Save button, and a question before the user leaves with unsaved changes. */
export function FormHeader({ title, formState, navigationButton = "close", onSave }: FormHeaderProps): ReactNode {
  useUnsavedChangesGuard(formState);
  return (
    <Header title={title} navigationButton={navigationButton}>
      <Button label="Save" size="pill" requiresNetwork isPending={formState.isSubmitting} onPress={onSave} />
    </Header>
  );
}
