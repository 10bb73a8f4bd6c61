import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { SelectField } from "@/components/form/select-field";
import { useListServicesQuery } from "@/lib/api/services";
import { formatPriceInput } from "@/lib/format/price";
import { formatDurationAndPrice } from "@/lib/format/service";
import type { Booking } from "@/shared/schemas/booking";
import { BookingDetailsFields } from "./booking-details-fields";
import type { BookingFormValues } from "./booking-form-schema";

interface BookedServiceFieldsProps {
  booking: Booking;
  priceOptions: ReactNode;
}

/** Choosing a service fills in its duration and price. Choosing the booked one again restores those of `booking`. */
export function BookedServiceFields({ booking, priceOptions }: BookedServiceFieldsProps): ReactNode {
  const { control, setValue } = useFormContext<BookingFormValues & { serviceId: string }>();
  const selectedServiceId = useWatch({ control, name: "serviceId" });
  const { currency } = booking;
  const canChangeDuration = booking.status === "confirmed";
  const bookedService = {
    id: booking.serviceId,
    name: booking.serviceName,
    durationMin: differenceInMinutes(booking.endAt, booking.startAt),
    priceMinor: booking.priceMinor,
    currency,
  };
  const businessServices = useListServicesQuery(booking.businessId).currentData?.items ?? [];
  const services = [
    bookedService,
    ...businessServices.filter(({ id, archived }) => !archived && id !== bookedService.id),
  ];

  const getService = (serviceId: string): typeof bookedService =>
    services.find(({ id }) => id === serviceId) ?? bookedService;

  function copyServiceValues(serviceId: string): void {
    const { durationMin, priceMinor } = getService(serviceId);
    setValue("priceMinor", formatPriceInput(priceMinor, currency), { shouldDirty: true, shouldValidate: true });
    if (canChangeDuration) setValue("durationMin", durationMin, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SelectField
        control={control}
        name="serviceId"
        label="Service"
        options={services.map((service) => ({
          value: service.id,
          label: service.name,
          description: formatDurationAndPrice(service),
        }))}
        onChange={copyServiceValues}
      />
      <BookingDetailsFields
        key={selectedServiceId}
        initialDurationMin={canChangeDuration ? getService(selectedServiceId).durationMin : null}
        currency={currency}
        priceOptions={priceOptions}
      />
    </>
  );
}
