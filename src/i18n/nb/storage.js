export default {
  write: {
    title: 'Siste endring er ikke lagret',
    text: 'Den beholdes så lenge appen er åpen. Frigjør plass hvis enheten er full, og prøv igjen.',
  },
  read: {
    title: 'Lagrede data kunne ikke leses',
    text: 'Ingenting er overskrevet.',
  },
  corrupt: {
    title: 'Noen lagrede data kunne ikke leses',
    text: 'Originalen er lagt til side på denne enheten, og alt som kunne leses, vises.',
  },
};
