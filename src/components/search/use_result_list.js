import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {ResultList} from '../../stores/results/ResultList';
import {useStore} from '../store_context';

/**
 * Returns a `ResultList` that shows `source`. A covered screen reads nothing while the user
 * writes, and catches up when it regains focus.
 */
export function useResultList(source) {
  const {repository} = useStore();
  const [resultList] = useState(() => new ResultList(repository));
  useFocusEffect(
    useCallback(() => resultList.watchSource(source), [resultList, source]),
  );
  return resultList;
}
