import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";
import { useAppDispatch } from "@/hooks/use-store";
import { parseAppLink } from "@/lib/links/parse-app-link";
import { setPendingLink } from "@/lib/store/pending-link-slice";

/** Stores the link that launched the app and each later one, whether or not a user is signed in. */
export function useIncomingLinks(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function storeLink(url: string | null): void {
      const link = url && parseAppLink(url);
      if (link) dispatch(setPendingLink(link));
    }
    void getInitialURL().then(storeLink);
    const subscription = addEventListener("url", ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, [dispatch]);
}
