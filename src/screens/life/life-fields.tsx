import DayField from '../../components/fields/day-field';
import {useFormat} from '../../context/language-provider';
import BodyField from '../categories/body-field';
import MoodField from './mood-field';

const LifeFields = () => {
  const {t} = useFormat();
  return (
    <>
      <BodyField placeholder={t('lists.life.prompt')} />
      <MoodField />
      <DayField name="date" />
    </>
  );
};

export default LifeFields;
