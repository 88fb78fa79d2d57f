import { Icon } from './Icon';

export const Chevron = () => <Icon name="chevron-right" size={22} tone="secondary" />;
