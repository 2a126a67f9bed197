import type * as en from '../en';

export const quote: typeof en.quote = {
  listTitle: 'Angebote',
  title: (number) => `Angebot ${number}`,
  fallbackTitle: 'Angebot',
  statuses: { open: 'Offen', accepted: 'Angenommen', declined: 'Abgelehnt', expired: 'Abgelaufen' },
  statusNotes: {
    open: 'Es gelten Festpreise. Die Positionen werden gemeinsam und in der angebotenen Menge bestellt.',
    accepted: 'Dieses Angebot wurde bestellt.',
    declined: 'Dieses Angebot wurde abgelehnt.',
    expired: 'Dieses Angebot ist abgelaufen. Ihre Niederlassung erstellt Ihnen gern ein neues.',
  },
  validUntil: 'Gültig bis',
  accept: 'In den Warenkorb',
  decline: 'Ablehnen',
  declineTitle: (number) => `Angebot ${number} ablehnen?`,
  declineMessage: 'Wir informieren Ihre Niederlassung. Danach können Sie es nicht mehr annehmen.',
  confirmDecline: 'Angebot ablehnen',
  declined: 'Angebot abgelehnt',
  noSelection: 'Hier erscheinen Positionen und Preise eines Angebots.',
  emptyTitle: 'Noch keine Angebote',
  emptyMessage: 'Fragen Sie Ihre Niederlassung nach einem Objektpreis. Ihre Angebote erscheinen hier.',
};
