import ipaddr from 'ipaddr.js';

/** One IPv6 customer holds a whole /64, so all of it counts as one address. */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return 'unknown';
  const ip = ipaddr.process(address);
  return ip.kind() === 'ipv6' ? ip.parts.slice(0, 4).join(':') : ip.toString();
}

/** Whoever gives this email from this address, be it the owner or a stranger. */
export const claimantOf = (email, address) => `${networkOf(address)} ${email}`;
