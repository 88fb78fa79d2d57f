export const DEMO_PASSWORD = 'beehive-demo';

export const DEMO_LOGINS = [
  { label: 'Buyer', email: 'buyer@example.com', password: DEMO_PASSWORD },
  { label: 'Seller', email: 'seller@example.com', password: DEMO_PASSWORD },
  { label: 'Staff', email: 'staff@example.com', password: DEMO_PASSWORD },
];
