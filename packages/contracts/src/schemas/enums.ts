import { z } from 'zod';

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const ROLES = ['player', 'scout', 'club', 'agent'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const PROFESSIONAL_ROLES = ['scout', 'club', 'agent'] as const;
export const professionalRoleSchema = z.enum(PROFESSIONAL_ROLES);

export const POSITIONS = ['GK', 'CB', 'FB', 'DM', 'CM', 'AM', 'W', 'ST'] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

export const LEVELS = ['amateur', 'academy', 'semi-pro', 'pro'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const STRONG_FEET = ['left', 'right', 'both'] as const;
export const strongFootSchema = z.enum(STRONG_FEET);
export type StrongFoot = z.infer<typeof strongFootSchema>;

export const CONTRACT_STATUSES = ['free_agent', 'under_contract', 'on_loan'] as const;
export const contractStatusSchema = z.enum(CONTRACT_STATUSES);
export type ContractStatus = z.infer<typeof contractStatusSchema>;

export const PLAYER_GENDER_CATEGORIES = ['men', 'women'] as const;
export const playerGenderCategorySchema = z.enum(PLAYER_GENDER_CATEGORIES);
export type PlayerGenderCategory = z.infer<typeof playerGenderCategorySchema>;

export const GENDER_CATEGORIES = ['men', 'women', 'mixed'] as const;
export const genderCategorySchema = z.enum(GENDER_CATEGORIES);
export type GenderCategory = z.infer<typeof genderCategorySchema>;
