import { z } from 'zod';

export const newPasswordSchema = z.string().min(10).max(1024).meta({ id: 'NewPassword' });

export const newPasswordInputSchema = z.object({ password: newPasswordSchema });
