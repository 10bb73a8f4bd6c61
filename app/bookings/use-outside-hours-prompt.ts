import { useConfirm } from "@/hooks/use-confirm";
import { isApiError } from "@/lib/api/api-error";
import type { StaffBookingOptions } from "@/shared/schemas/booking-input";

type SendRequest<Result> = (options: Pick<StaffBookingOptions, "allowOutsideHours">) => Promise<Result>;

/**
 * Returns a function that sends a booking request. On `outside_hours` it asks, and either repeats the request with
 * `allowOutsideHours` or resolves to null.
 */
export function useOutsideHoursPrompt(
  confirmLabel: string,
): <Result>(sendRequest: SendRequest<Result>) => Promise<Result | null> {
  const confirm = useConfirm();

  return async function sendWithOutsideHoursPrompt(sendRequest) {
    try {
      return await sendRequest({});
    } catch (error) {
      if (!isApiError(error, "outside_hours")) throw error;
    }
    const isAllowed = await confirm({
      title: "Outside working hours",
      message: "This time is in a break, in time off or outside the shift. Clients couldn’t book it themselves.",
      confirmLabel,
      cancelLabel: "Go back",
    });
    return isAllowed ? sendRequest({ allowOutsideHours: true }) : null;
  };
}
