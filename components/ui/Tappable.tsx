import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: 44 px at least, and it gives way under the thumb. */
export function Tappable({ className = '', role = 'button', ...rest }: PressableProps) {
  const feel = rest.disabled ? 'opacity-60' : 'opacity-100';
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 scale-100 active:scale-[0.98] active:opacity-80 ${feel} ${className}`}
      {...rest}
    />
  );
}
