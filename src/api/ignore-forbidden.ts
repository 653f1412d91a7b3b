import { getFailure } from '@/domain/failure';

/** Resolves null if `request` fails with 403. A scoped token often covers only part of an account. */
export async function ignoreForbidden<Output>(request: Promise<Output>): Promise<Output | null> {
  try {
    return await request;
  } catch (error) {
    if (getFailure(error).kind === 'forbidden') {
      return null;
    }
    throw error;
  }
}
