import type { PinKind } from '@/domain/themes';
import curated from '@/generated/pins/curated.png';
import fort from '@/generated/pins/fort.png';
import grave from '@/generated/pins/grave.png';
import graveField from '@/generated/pins/graveField.png';
import other from '@/generated/pins/other.png';
import rockArt from '@/generated/pins/rockArt.png';
import runeStone from '@/generated/pins/runeStone.png';
import settlement from '@/generated/pins/settlement.png';

export const PIN_IMAGES: Record<PinKind, number> = {
  curated,
  runeStone,
  fort,
  rockArt,
  graveField,
  settlement,
  grave,
  other,
};
