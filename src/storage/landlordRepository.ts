import { EMPTY_LANDLORD, type Landlord } from '../domain/landlord';

import type { Db } from './database';
import { landlords } from './schema';

export async function getLandlord(db: Db): Promise<Landlord> {
  const [landlord] = await db.select().from(landlords);
  return landlord ?? EMPTY_LANDLORD;
}

export async function saveLandlord(db: Db, landlord: Landlord): Promise<void> {
  await db.delete(landlords);
  await db.insert(landlords).values(landlord);
}
