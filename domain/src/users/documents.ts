import { z } from 'zod';

import { locationSchema, nameSchema, timeSchema } from '../common';

export const ROLES = ['customer', 'driver', 'merchant'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const LANGUAGES = ['en', 'km'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** `users/{uid}`. The owner writes `name` and `language`; the server writes the rest. */
export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  role: roleSchema,
  name: z.string(),
  phone: z.string(),
  language: languageSchema,
  isAdmin: z.boolean(),
  isSuspended: z.boolean(),
  createdAt: timeSchema,
  deletionRequestedAt: timeSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const MAX_ADDRESS_COUNT = 10;

/** `addresses/{uid}_0` to `addresses/{uid}_9`, written by the owner. */
export const addressSchema = locationSchema.safeExtend({
  id: z.string(),
  userId: z.string(),
  label: nameSchema,
});
export type Address = z.infer<typeof addressSchema>;

export const userDocuments = { users: userSchema, addresses: addressSchema };
