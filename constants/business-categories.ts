import type { BusinessCategory } from "@/shared/schemas/business";
import type { IconName } from "./icon-name";

export const BUSINESS_CATEGORIES: Record<BusinessCategory, { label: string; icon: IconName }> = {
  hair_salon: { label: "Hair salon", icon: "content-cut" },
  beauty_salon: { label: "Beauty salon", icon: "face-retouching-natural" },
  barbershop: { label: "Barbershop", icon: "content-cut" },
  dental_clinic: { label: "Dental clinic", icon: "medical-services" },
  medical_clinic: { label: "Medical clinic", icon: "local-hospital" },
  fitness_centre: { label: "Fitness centre", icon: "fitness-center" },
  personal_trainer: { label: "Personal trainer", icon: "directions-run" },
  veterinary: { label: "Veterinary practice", icon: "pets" },
  grooming: { label: "Pet grooming", icon: "pets" },
  therapist: { label: "Therapist", icon: "psychology" },
  massage: { label: "Massage", icon: "spa" },
  consultant: { label: "Consultant", icon: "business-center" },
  other: { label: "Other", icon: "storefront" },
};
