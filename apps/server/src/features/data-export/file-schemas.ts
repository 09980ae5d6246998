import { userSchema } from '@home-energy/core/api/accounts';
import { automationSchema } from '@home-energy/core/api/automations';
import { getCalendar } from '@home-energy/core/api/calendar';
import { deviceSchema } from '@home-energy/core/api/devices';
import { diagnosisSchema } from '@home-energy/core/api/diagnosis';
import { homeSchema } from '@home-energy/core/api/homes';
import { noticeSchema } from '@home-energy/core/api/notices';
import { invitationSchema, memberSchema } from '@home-energy/core/api/people';
import { flexibleLoadSchema } from '@home-energy/core/api/planner';
import { listRoomsAndZones } from '@home-energy/core/api/rooms';
import { comparedTariffDraftSchema } from '@home-energy/core/api/savings';
import { scenarioSchema } from '@home-energy/core/api/scenarios';
import { tariffVersionSchema } from '@home-energy/core/api/tariffs';
import * as z from 'zod';

// Parsing with the API's schemas drops the columns that only the server uses.

export const accountFileSchema = z.object({
  profile: userSchema,
  sessions: z.array(z.object({ expiresAt: z.string() })),
  notices: z.array(noticeSchema),
});

const storedDiagnosisSchema = diagnosisSchema.pick({ createdAt: true, answers: true }).extend({
  result: diagnosisSchema.pick({
    kwhPerM2Year: true,
    energyClass: true,
    allEnergy: true,
    recommendations: true,
  }),
});

/** A section is absent if the user may not see it. */
export const homeFileSchema = z
  .object({
    home: homeSchema,
    ...listRoomsAndZones.response.shape,
    devices: z.array(deviceSchema),
    people: z.array(memberSchema.omit({ userId: true })),
    invitations: z.array(invitationSchema),
    scenarios: z.array(scenarioSchema),
    automations: z.array(automationSchema),
    calendar: getCalendar.response,
    tariffs: z.array(tariffVersionSchema),
    flexibleLoads: z.array(flexibleLoadSchema.pick({ name: true, definition: true })),
    supplyLimitW: z.number().nullable(),
    comparedTariffs: z.array(comparedTariffDraftSchema),
    monthlyBudget: z.number().nullable(),
    diagnoses: z.array(storedDiagnosisSchema),
  })
  .partial();
