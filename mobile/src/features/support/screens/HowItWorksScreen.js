import { Screen } from '../../../components/Screen';

export const HowItWorksScreen = () => <Screen title="HowItWorks" />;
