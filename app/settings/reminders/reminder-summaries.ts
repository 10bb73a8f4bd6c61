import { formatList } from "@/lib/format/list";
import { formatLongDuration } from "@/shared/format/duration";
import { reminderChannelSchema, type ReminderChannel } from "@/shared/schemas/reminder";

const CHANNEL_LABELS: Record<ReminderChannel, string> = { push: "Push notification", email: "Email", sms: "SMS" };

/** Returns `24 hours and 2 hours before`, with the earliest reminder first. */
export function summarizeOffsets(offsetsMin: number[]): string {
  const labels = [...offsetsMin].sort((first, second) => second - first).map(formatLongDuration);
  return labels.length === 0 ? "No reminders" : `${formatList(labels)} before`;
}

export function summarizeChannels(channels: ReminderChannel[]): string {
  if (channels.length === 0) return "No reminders";
  const orderedChannels = reminderChannelSchema.options.filter((channel) => channels.includes(channel));
  return orderedChannels.map((channel) => CHANNEL_LABELS[channel]).join(" · ");
}
