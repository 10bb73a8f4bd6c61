import { StackActions, useNavigation, usePreventRemove, useRoute } from "@react-navigation/native";
import { useConfirm } from "./use-confirm";

/** Asks before a changed form is closed. A form that is being submitted closes itself, so it is not guarded. */
export function useUnsavedChangesGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }): void {
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    // A link also closes a form that is under other screens, which would hide its dialog.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    const shouldDiscard = await confirm({
      title: "Discard your changes?",
      message: "What you entered here hasn’t been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
