export const STATUS_ICONS = {
  todo: 'ellipse-outline',
  in_progress: 'contrast',
  done: 'checkmark-circle',
};

export const STATUS_TONES = { todo: 'neutral', in_progress: 'warning', done: 'primary' };
