import type { Visibility } from '../filter';
import type { Outline, RegisterFacts } from '../place';

/** A remain as it is imported and stored. Everything else about it is derived. */
export interface RemainRecord {
  /** `r-<uuid>` */
  id: string;
  /** lämningsnummer */
  registerId?: string;
  lat: number;
  lon: number;
  outline?: Outline;
  facts: RegisterFacts;
  visibility: Visibility;
}
