/**
 * Scrolls the round table's rows, and goes to the newest whenever `rowCount` changes.
 */

import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import PropTypes from 'prop-types';

export default function NewestInView({ rowCount, isFollowing, children }) {
  const scroller = useRef(null);
  const follow = () => isFollowing && scroller.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    scroller.current.scrollToEnd({ animated: false });
  }, [rowCount]);
  return (
    <ScrollView ref={scroller} nestedScrollEnabled onContentSizeChange={follow} onLayout={follow}>
      {children}
    </ScrollView>
  );
}

NewestInView.propTypes = {
  rowCount: PropTypes.number.isRequired,
  isFollowing: PropTypes.bool.isRequired,
  children: PropTypes.node.isRequired,
};
