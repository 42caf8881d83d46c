import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { noticeShown, selectNoticeName } from '../store/noticesSlice.js';
import { useToast } from '../ui/ToastProvider.js';

export function useNoticeToasts() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const noticeName = useSelector(selectNoticeName);

  useEffect(() => {
    if (!noticeName) return;
    showToast({ message: t(`app.notices.${noticeName}`) });
    dispatch(noticeShown());
  }, [noticeName, dispatch, showToast, t]);
}
