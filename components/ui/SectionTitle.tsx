import { Txt, type TxtProps } from './Txt';

export function SectionTitle(props: TxtProps) {
  return <Txt role="heading" aria-level={2} look="heading" tone="umber" {...props} />;
}
