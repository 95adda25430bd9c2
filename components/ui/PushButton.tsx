import { ActivityIndicator, type PressableProps } from 'react-native';
import { palette } from '@/constants/palette';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const KINDS = {
  main: { box: 'border-olive bg-olive', tone: 'paper' },
  second: { box: 'border-sand bg-paper', tone: 'moss' },
  danger: { box: 'border-alert bg-paper', tone: 'alert' },
  quiet: { box: 'border-transparent', tone: 'bark' },
} as const;

interface Props extends PressableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

export function PushButton({ label, kind = 'main', icon, busy, disabled, className = '', ...rest }: Props) {
  const { box, tone } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-xl border px-4 py-3 ${box} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Txt look="label" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}
