import type { ComponentProps } from 'react';
import type { PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { floatingShadow } from './shadow';
import { Tappable } from './Tappable';

interface Props extends PressableProps {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  tone?: ComponentProps<typeof Icon>['tone'];
  /** On a white tile, for use over the map. */
  floating?: boolean;
}

export function IconButton({ icon, label, tone, floating, className = '', ...rest }: Props) {
  const tile = floating ? 'h-12 w-12 rounded-xl border border-hairline bg-paper' : '';
  return (
    <Tappable
      aria-label={label}
      style={floating ? floatingShadow : undefined}
      className={`items-center justify-center ${tile} ${className}`}
      {...rest}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}
