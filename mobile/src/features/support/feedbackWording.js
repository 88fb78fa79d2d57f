const FEEDBACK = {
  title: 'Feedback',
  heading: 'Help us get it right',
  invitation: 'Something confusing, broken or missing? Tell us about it.',
  hint: 'We’ll note which screen you were on. Leave out passwords and card numbers.',
  submit: 'Send feedback',
  thanks: 'Thanks for the feedback',
};

const LISTING_REPORT = {
  title: 'Report this listing',
  heading: 'What looks wrong?',
  invitation: 'Seats that don’t exist, a misleading perk, or anything else that seems off.',
  hint: 'The seller won’t see your report.',
  submit: 'Send report',
  thanks: 'Thanks for the report',
};

const ORDER_PROBLEM = {
  title: 'Problem with this order',
  heading: 'What went wrong?',
  invitation: 'Tickets refused at the gate, or not the seats you bought? Our staff will look into a refund.',
  hint: 'The seller won’t see your message.',
  submit: 'Send message',
  thanks: 'We’ll look into it',
};

export function feedbackWording({ screen, listingId }) {
  if (!listingId) return FEEDBACK;
  return screen === 'order' ? ORDER_PROBLEM : LISTING_REPORT;
}
