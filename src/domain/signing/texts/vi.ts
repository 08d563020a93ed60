import type { SignTexts } from './ko'

export const vi: SignTexts = {
  languageName: 'Tiếng Việt',
  language: 'Ngôn ngữ',
  title: 'Ký xác nhận tham dự',
  types: { tbm: 'Họp an toàn đầu ca (TBM)', training: 'Huấn luyện an toàn, vệ sinh lao động' },
  name: 'Họ và tên',
  jobType: 'Loại công việc',
  jobTypes: { nonOffice: 'Hiện trường', office: 'Văn phòng' },
  signature: 'Chữ ký',
  signHere: 'Dùng ngón tay ký vào đây',
  clear: 'Ký lại',
  suggestion: 'Góp ý (không bắt buộc)',
  suggestionHint:
    'Hãy ghi chỗ bạn thấy nguy hiểm hoặc cần cải thiện. Quản lý sẽ thấy góp ý cùng tên bạn.',
  submit: 'Đồng ý và gửi chữ ký',
  sending: 'Đang gửi…',
  privacy: {
    title: 'Thông báo về dữ liệu cá nhân',
    terms: [
      {
        label: 'Mục đích',
        text: 'Xác nhận việc tham dự họp, huấn luyện an toàn và tính số giờ huấn luyện.',
      },
      {
        label: 'Dữ liệu',
        text: 'Họ tên, loại công việc, chữ ký, thời điểm ký, góp ý và một mã ngẫu nhiên của trình duyệt.',
      },
      {
        label: 'Thời hạn lưu',
        text: 'Đến khi công ty xóa hồ sơ này. Hồ sơ an toàn thường được lưu 5 năm.',
      },
      {
        label: 'Quyền từ chối',
        text: 'Bạn có thể từ chối. Khi đó việc tham dự không được ghi nhận ở đây, hãy báo cho quản lý công trường.',
      },
    ],
  },
  samePerson: {
    title: 'Có phải cùng một người?',
    message: 'Đã có người ký bằng tên này.',
    yes: 'Đúng, tôi đã ký rồi',
    no: 'Không, tôi là người khác',
    back: 'Sửa lại tên',
  },
  endings: {
    signed: { title: 'Bạn đã ký xong', message: 'Chúc bạn một ngày làm việc an toàn.' },
    merged: { title: 'Bạn đã ký trước đó', message: 'Chữ ký đầu tiên của bạn được giữ nguyên.' },
    expired: { title: 'Mã QR đã hết hạn', message: 'Hãy nhờ quản lý công trường mở mã mới.' },
    closed: {
      title: 'Đã kết thúc ký tên',
      message: 'Nếu bạn chưa ký, hãy báo cho quản lý công trường.',
    },
    unknown: {
      title: 'Liên kết không hợp lệ',
      message: 'Hãy quét lại mã QR của quản lý công trường.',
    },
  },
  problems: {
    name_blank: 'Hãy nhập họ tên. Không được chỉ có khoảng trắng.',
    job_type_missing: 'Hãy chọn loại công việc.',
    signature_blank: 'Hãy ký tên. Một dấu chấm là chưa đủ.',
    signature_too_long: 'Chữ ký quá dài. Hãy xóa và ký lại.',
    too_long: 'Nội dung quá dài. Hãy viết ngắn lại.',
    too_many_signatures: 'Tài liệu này không thể nhận thêm chữ ký.',
    too_many_tries: 'Có quá nhiều chữ ký gửi cùng lúc. Hãy gửi lại sau vài phút.',
    unreachable: 'Chưa gửi được. Chữ ký vẫn còn, hãy kiểm tra mạng rồi gửi lại.',
  },
}
