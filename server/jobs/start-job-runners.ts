import type { TaskList } from "graphile-worker";
import { z } from "zod";
import { eraseClosedBusinesses } from "@/server/account-deletion/erase-closed-businesses";
import type { ServerContext } from "@/server/context";
import { sendClientEmail, sendClientPush } from "@/server/notifications/client-notice";
import { sendInviteEmail } from "@/server/notifications/invite-email";
import { sendTeamEmail, sendTeamPush } from "@/server/notifications/team-notice";
import { scanReminders } from "@/server/reminders/scan-reminders";
import { sendReminderEmail, sendReminderPush } from "@/server/reminders/send-reminder";
import { cleanUpJobs } from "./clean-up-jobs";
import { createTask } from "./create-task";
import {
  clientNoticePayloadSchema,
  invitePayloadSchema,
  reminderPayloadSchema,
  teamNoticePayloadSchema,
} from "./job-payloads";
import { limitEmailsPerActor } from "./limit-emails-per-actor";
import { purgeExpiredRows } from "./purge-expired-rows";
import { startRunner, type JobRunner } from "./start-runner";

function createCronTasks(context: ServerContext): TaskList {
  return {
    scan_reminders: createTask(context, z.unknown(), scanReminders),
    clean_up_jobs: createTask(context, z.unknown(), cleanUpJobs),
    purge_expired_rows: createTask(context, z.unknown(), purgeExpiredRows),
    erase_closed_businesses: createTask(context, z.unknown(), eraseClosedBusinesses),
  };
}

function createPushTasks(context: ServerContext): TaskList {
  return {
    send_team_push: createTask(context, teamNoticePayloadSchema, sendTeamPush),
    send_client_push: createTask(context, clientNoticePayloadSchema, sendClientPush),
    send_reminder_push: createTask(context, reminderPayloadSchema, sendReminderPush),
  };
}

function createEmailTasks(context: ServerContext): TaskList {
  return {
    send_team_email: limitEmailsPerActor(context, createTask(context, teamNoticePayloadSchema, sendTeamEmail)),
    send_client_email: limitEmailsPerActor(context, createTask(context, clientNoticePayloadSchema, sendClientEmail)),
    send_invite_email: limitEmailsPerActor(context, createTask(context, invitePayloadSchema, sendInviteEmail)),
    send_reminder_email: createTask(context, reminderPayloadSchema, sendReminderEmail),
  };
}

/** Email has its own runner, so that an unresponsive SMTP server delays neither pushes nor the cron tasks. */
export async function startJobRunners(context: ServerContext): Promise<JobRunner> {
  const runners = await Promise.all([
    startRunner(context, { ...createPushTasks(context), ...createCronTasks(context) }, context.cronItems),
    startRunner(context, createEmailTasks(context)),
  ]);
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
